<!-- Generated from assets/icon.svg by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="3.5"
        android:scaleY="3.5"
        android:translateX="102"
        android:translateY="102">
        <path
            android:pathData="M-4 12a16 16 0 1 0 32 0a16 16 0 1 0 -32 0z"
            android:fillColor="#2F6F3F" />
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
