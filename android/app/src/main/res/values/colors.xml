<resources>
    <color name="app_accent">#0062CC</color>
    <color name="app_background">#FFFFFF</color>
</resources>
