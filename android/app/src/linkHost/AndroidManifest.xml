<!-- app/build.gradle merges this manifest when app.json sets linkHost. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <application>
        <!-- Android 16 and later dispatch an https tag as VIEW, to a verified domain only. -->
        <activity
            android:name=".MainActivity"
            android:exported="true">
            <intent-filter android:autoVerify="true">
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="https" android:host="${linkHost}" android:path="/tap" />
            </intent-filter>
        </activity>

        <activity-alias
            android:name=".NfcDispatchAlias"
            android:exported="true"
            android:targetActivity=".MainActivity">
            <intent-filter>
                <action android:name="android.nfc.action.NDEF_DISCOVERED" />
                <category android:name="android.intent.category.DEFAULT" />
                <data android:scheme="https" android:host="${linkHost}" android:path="/tap" />
            </intent-filter>
        </activity-alias>
    </application>
</manifest>
