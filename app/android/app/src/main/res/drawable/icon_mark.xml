<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M33,50 L54,32 L75,50 V69 a5,5 0 0 1 -5,5 H38 a5,5 0 0 1 -5,-5 Z"
        android:strokeColor="#ffffff"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
    <path
        android:pathData="M43.4,55 a15,15 0 0 1 21.2,0"
        android:strokeColor="#22d3ee"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.6" />
    <path
        android:pathData="M48.4,60.4 a7.9,7.9 0 0 1 11.2,0"
        android:strokeColor="#22d3ee"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.6" />
    <path
        android:pathData="M54,66.2 h0.01"
        android:strokeColor="#22d3ee"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.6" />
</vector>
