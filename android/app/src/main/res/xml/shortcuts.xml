<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:shortcutId="new-entry"
        android:icon="@drawable/ic_new_entry"
        android:shortcutShortLabel="@string/new_entry">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetPackage="app.huefelt"
            android:targetClass="app.huefelt.NewEntryActivity" />
    </shortcut>
</shortcuts>
