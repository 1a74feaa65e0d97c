/** For what must go when the session does: the profile and the cached lists. */
export { default as sessionData } from "@react-native-async-storage/async-storage";
