<resources>
    <string name="app_name">Tallyrod</string>
</resources>
