<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="88dp"
    android:height="88dp"
    android:viewportWidth="88"
    android:viewportHeight="88">
    <path
        android:fillColor="@color/navy"
        android:pathData="M24 0h40a24 24 0 0 1 24 24v40a24 24 0 0 1 -24 24h-40a24 24 0 0 1 -24 -24v-40a24 24 0 0 1 24 -24Z" />
    <path
        android:fillColor="#FFD700"
        android:fillType="evenOdd"
        android:pathData="M44 12C44 12 31 28 31 37a13 13 0 0 0 26 0C57 28 44 12 44 12ZM42 31h4v5h5v4h-5v5h-4v-5h-5v-4h5Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M18 54h52c0 11-11 19-26 19S18 65 18 54Z" />
</vector>
