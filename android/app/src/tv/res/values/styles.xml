<resources xmlns:tools="http://schemas.android.com/tools">
    <!-- Each control draws its own focus state. Android would add a gray rectangle over it. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:defaultFocusHighlightEnabled" tools:targetApi="o">false</item>
    </style>
</resources>
