<resources>
    <!-- colors.primary in src/theme -->
    <color name="primary">#0D614E</color>
</resources>
