<resources>
    <string name="app_name">Voiela</string>
</resources>
