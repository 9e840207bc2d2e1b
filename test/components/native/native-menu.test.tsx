import { MenuView } from "@expo/ui/community/menu";
import { DropdownMenu } from "@expo/ui/jetpack-compose";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeMenu } from "@/components/native/native-menu";

function renderMenu(items) {
  render(
    <NativeMenu label="More" items={items}>
      {null}
    </NativeMenu>,
  );
  return screen.UNSAFE_getByType(MenuView);
}

test("calls onSelect of the pressed item", () => {
  const onSelect = jest.fn();
  const menu = renderMenu([{ label: "Rename" }, { label: "Remove", onSelect }]);

  fireEvent(menu, "pressAction", { nativeEvent: { event: menu.props.actions[1].id } });

  expect(onSelect).toHaveBeenCalledTimes(1);
});

test.each([
  [true, "on"],
  [false, "off"],
  [undefined, undefined],
])("maps isChecked %p to the state %p", (isChecked, expectedState) => {
  const menu = renderMenu([{ label: "Going", isChecked }]);

  expect(menu.props.actions[0].state).toBe(expectedState);
});

if (Platform.OS === "android") {
  test("opens on the click action that TalkBack sends to the trigger", () => {
    renderMenu([{ label: "Rename" }]);
    const { onClick } = screen.getByRole("button", { name: "More" }).props;

    act(() => onClick({ nativeEvent: {} }));

    expect(screen.UNSAFE_getByType(DropdownMenu).props.expanded).toBe(true);
  });
}
