<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="22dp" />
    <gradient android:angle="315" android:endColor="@color/widget_glow" android:startColor="@color/band" />
</shape>
