<resources>
    <string name="app_name">ऋतुलय</string>
</resources>
