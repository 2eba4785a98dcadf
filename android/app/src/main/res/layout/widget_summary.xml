<!-- The texts here are for the picker's preview. A placed widget replaces them. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="3"
    android:orientation="vertical">

    <ImageView
        android:layout_width="26dp"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:importantForAccessibility="no"
        android:scaleType="fitStart"
        android:src="@drawable/widget_shield" />

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="20dp"
        android:autoSizeMaxTextSize="13sp"
        android:autoSizeMinTextSize="8dp"
        android:autoSizeTextType="uniform"
        android:gravity="bottom"
        android:text="@string/widget_title" />

    <TextView
        android:id="@+id/widget_amount"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="38dp"
        android:autoSizeMaxTextSize="30sp"
        android:autoSizeMinTextSize="8dp"
        android:autoSizeTextType="uniform"
        android:fontFamily="sans-serif-light"
        android:gravity="center_vertical"
        android:text="@string/widget_preview_amount"
        android:textSize="18sp" />

    <TextView
        android:id="@+id/widget_count"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="20dp"
        android:autoSizeMaxTextSize="13sp"
        android:autoSizeMinTextSize="8dp"
        android:autoSizeTextType="uniform"
        android:text="@string/widget_preview_count" />
</LinearLayout>
