<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/enamel" />
    <foreground android:drawable="@drawable/ic_grass" />
</adaptive-icon>
