import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { Touchable } from "@/components/ui/touchable";

function getContentClasses(layoutClassName?: string) {
  render(
    <Touchable layoutClassName={layoutClassName} onPress={jest.fn()}>
      <View />
    </Touchable>,
  );
  return screen.toJSON().children[0].props.className.split(" ");
}

// On a phone, growing content would expand such a control to the height of its container.
test.each([undefined, "self-start"])(
  "the content of a control with layoutClassName=%s does not grow",
  (layoutClassName) => {
    expect(getContentClasses(layoutClassName)).not.toContain("grow");
  },
);

test.each(["flex-1", "shrink grow-[2]"])(
  "the content of a control with layoutClassName=%s fills it",
  (layoutClassName) => {
    expect(getContentClasses(layoutClassName)).toContain("grow");
  },
);
