<resources>
    <color name="accent">#4A90E2</color>
    <color name="accent_secondary">#7B68EE</color>
    <color name="background">#0A0E1A</color>
</resources>
