<!-- Notifee finds the icon by name. This is not keep.xml, since React Native writes one. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_reminder" />
