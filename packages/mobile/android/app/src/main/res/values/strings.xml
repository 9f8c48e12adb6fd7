<resources>
    <string name="app_name">Vozi</string>
</resources>
