<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M31 15.03A17 17 0 1 0 46.6 40.7A17 17 0 0 1 31 15.03Z" />
    </group>
</vector>
