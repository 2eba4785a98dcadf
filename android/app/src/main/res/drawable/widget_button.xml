<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/band_rule">
    <item>
        <shape>
            <corners android:radius="16dp" />
            <solid android:color="@color/band_card" />
            <stroke android:width="1dp" android:color="@color/band_rule" />
        </shape>
    </item>
</ripple>
