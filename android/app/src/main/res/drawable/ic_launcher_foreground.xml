<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="1.75" android:scaleY="1.75" android:translateX="26" android:translateY="26">
        <path android:fillColor="#EE6C9F" android:pathData="M16 4c6.2 6 6.2 14 0 20-6.2-6-6.2-14 0-20Z" />
        <path android:fillColor="#0E7C52" android:pathData="M1.5 14.5c7.5 0.5 12 5 13.2 12C7 26.5 2.5 22 1.5 14.5Z" />
        <path android:fillColor="#0E7C52" android:pathData="M30.5 14.5c-7.5 0.5-12 5-13.2 12 7.7 0 12.2-4.5 13.2-12Z" />
    </group>
</vector>
