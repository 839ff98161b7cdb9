// TODO(insights): configure expo-widgets and react-native-android-widget.
module.exports = [];
