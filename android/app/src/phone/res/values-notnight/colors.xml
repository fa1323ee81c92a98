<resources>
    <color name="background">#F9F9F9</color>
</resources>
