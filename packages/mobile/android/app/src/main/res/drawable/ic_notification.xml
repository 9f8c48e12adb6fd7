<!-- The mark for the status bar, which uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="28"
    android:viewportHeight="28">
    <group android:translateX="-10.5" android:translateY="-10.5">
        <path
            android:pathData="M15,17 L24,33 L29.2,23.6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M29.7,17 a3.3,3.3 0 1,0 6.6,0 a3.3,3.3 0 1,0 -6.6,0 Z" />
    </group>
</vector>
