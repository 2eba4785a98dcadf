<!-- Drawn from assets/mark.svg by "npm run artwork". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="3.5"
            android:pathData="M24 4A20 20 0 1 1 5.2 17.2" />
        <path android:fillColor="#FFFFFF"
            android:pathData="M 9.9 7.6a 2.6 2.6 0 1 0 5.2 0a 2.6 2.6 0 1 0 -5.2 0Z" />
        <path android:fillColor="#FFFFFF"
            android:pathData="M24 34.5c -0.4 0 -0.8 -0.1 -1.1 -0.4C 17.6 30.2 14 27 14 22.3c0 -3.2 2.4 -5.6 5.4 -5.6 2 0 3.6 1 4.6 2.6 1 -1.6 2.6 -2.6 4.6 -2.6 3 0 5.4 2.4 5.4 5.6 0 4.7 -3.6 7.9 -8.9 11.8 -0.3 0.3 -0.7 0.4 -1.1 0.4Z" />
    </group>
</vector>
