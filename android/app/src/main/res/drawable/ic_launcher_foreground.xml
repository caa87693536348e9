<!-- Also the monochrome layer, for which Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="21"
        android:translateY="21">
        <path
            android:fillColor="#FFD700"
            android:fillType="evenOdd"
            android:pathData="M44 12C44 12 31 28 31 37a13 13 0 0 0 26 0C57 28 44 12 44 12ZM42 31h4v5h5v4h-5v5h-4v-5h-5v-4h5Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M18 54h52c0 11-11 19-26 19S18 65 18 54Z" />
    </group>
</vector>
