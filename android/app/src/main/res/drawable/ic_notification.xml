<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group
        android:translateX="-10"
        android:translateY="-8.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M44 12C44 12 31 28 31 37a13 13 0 0 0 26 0C57 28 44 12 44 12ZM42 31h4v5h5v4h-5v5h-4v-5h-5v-4h5ZM18 54h52c0 11-11 19-26 19S18 65 18 54Z" />
    </group>
</vector>
