<resources>
    <string name="app_name" translatable="false">Afterwant</string>
    <string name="widget_title">Blocked this month</string>
    <string name="widget_description">What you chose not to buy this month.</string>
    <string name="widget_zero_count">0 things given up</string>
    <string name="widget_add">Add item</string>
    <string name="widget_preview_amount">¥4,386.00</string>
    <string name="widget_preview_count">5 things given up</string>
</resources>
