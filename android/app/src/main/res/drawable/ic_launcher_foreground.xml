<!-- Generated from assets/icon.svg by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2.25"
        android:scaleY="2.25"
        android:translateX="27"
        android:translateY="27">
        <path
            android:pathData="M4 12a2 2 0 1 0 4 0a2 2 0 1 0 -4 0z"
            android:fillColor="#FFFFFF" />
        <path
            android:pathData="M11.5 7.5a8 8 0 0 1 0 9"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2"
            android:strokeLineCap="round" />
        <path
            android:pathData="M16.5 4a14 14 0 0 1 0 16"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2"
            android:strokeLineCap="round" />
    </group>
</vector>
