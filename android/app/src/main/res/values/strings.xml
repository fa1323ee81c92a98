<resources>
    <string name="app_name" translatable="false">Afterstay</string>
</resources>
