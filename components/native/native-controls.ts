import { NativeDateTimeField } from "@/components/native/native-date-time-field";
import { NativeMenu } from "@/components/native/native-menu";
import { NativeSegments } from "@/components/native/native-segments";
import { NativeTabNavigator } from "@/components/native/native-tab-navigator";

export const NATIVE_CONTROLS = {
  TabNavigator: NativeTabNavigator,
  DateTimeField: NativeDateTimeField,
  Menu: NativeMenu,
  Segments: NativeSegments,
};
