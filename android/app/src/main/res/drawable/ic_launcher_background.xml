<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#FF7F50" android:endColor="#C63D1E" />
</shape>
