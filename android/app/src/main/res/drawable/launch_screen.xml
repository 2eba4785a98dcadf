<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/band" />
    <!-- The size at which Android 12 draws its splash icon, so that the mark does not jump. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
