<resources>
    <string name="app_name">Ritulaya</string>
</resources>
