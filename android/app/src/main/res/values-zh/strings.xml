<resources>
    <string name="widget_title">本月已拦截</string>
    <string name="widget_description">看看这个月拦下了多少消费。</string>
    <string name="widget_zero_count">放弃了 0 件</string>
    <string name="widget_add">添加心愿</string>
    <string name="widget_preview_amount">¥4,386.00</string>
    <string name="widget_preview_count">放弃了 5 件</string>
</resources>
