<!-- Generated from assets/icon.svg by `npm run icons`. -->
<color xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="#2F6F3F" />
