<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Libraries merge this in. Purchases go through the Play Store app, which has its own. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
