<resources>
    <string name="app_name">Lunchward</string>
</resources>
