<resources>
    <string name="app_name" translatable="false">Voielà</string>
</resources>
