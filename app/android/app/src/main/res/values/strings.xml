<resources>
    <string name="app_name">Gestión de LIO</string>
</resources>
