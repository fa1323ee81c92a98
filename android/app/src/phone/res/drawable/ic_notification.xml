<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <group android:translateX="-11" android:translateY="-12">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M31 15.03A17 17 0 1 0 46.6 40.7A17 17 0 0 1 31 15.03Z" />
    </group>
</vector>
