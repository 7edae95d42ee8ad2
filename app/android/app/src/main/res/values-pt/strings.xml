<resources>
    <string name="app_name">Gestão de LIO</string>
</resources>
