<!doctype html>
<!-- Browser tests kill the app by coming here, where the device's storage is still in reach. -->
<title>The app is closed</title>
