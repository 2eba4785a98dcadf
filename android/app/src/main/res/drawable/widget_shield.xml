<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,2.5C9.3,4 6.2,4.9 3,5.3C2.5,13.5 6,18.7 12,21.5C18,18.7 21.5,13.5 21,5.3C17.8,4.9 14.7,4 12,2.5ZM8.3,11.9L10.8,14.5L15.7,8.7"
        android:strokeColor="@color/on_band"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>
