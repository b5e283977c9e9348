import { screen } from "@testing-library/react-native";
import { pressControl, renderApp, restartApp } from "@/tests/support/render-app";

test.each(["112", "119", "1330", "1345"])("%s is two taps from Home, offline", async (number) => {
  const { adapters } = await renderApp({ isOnline: false });

  await pressControl("Help and emergencies");
  await pressControl(new RegExp(`^Call ${number}`));

  expect(adapters.links.openedUrls).toEqual([`tel:${number}`]);
});

test("a device that cannot call shows the number to dial", async () => {
  await renderApp({ url: "/help", arrange: ({ links }) => links.rejectScheme("tel") });

  await pressControl(/^Call 119/);

  expect(await screen.findByText(/Dial 119/)).toBeOnTheScreen();
});

test("an emergency card can be played aloud", async () => {
  const { adapters } = await renderApp({ url: "/help", isOnline: false });

  await pressControl(/Please call an ambulance/);
  await pressControl("Play 구급차를 불러 주세요.");

  expect(adapters.audioPlayer.getPlays()[0].source.id).toBe("emergencies-ambulance");
});

test("the diet card holds exactly the selected items after a restart", async () => {
  const { adapters } = await renderApp({ url: "/help/diet" });
  for (const name of ["Peanuts", "Peach", "No beef", "Peach"]) await pressControl(name, "checkbox");

  await restartApp(adapters, { url: "/help/diet", isOnline: false });

  expect(await screen.findByText("땅콩")).toBeOnTheScreen();
  expect(screen.getByText(/^소고기는 안 먹어요/)).toBeOnTheScreen();
  expect(screen.queryByText("복숭아")).not.toBeOnTheScreen();
});

test("a first-day guide opens offline", async () => {
  await renderApp({ url: "/help", isOnline: false });

  await pressControl(/^From the airport/);

  expect(await screen.findByText("Landing late")).toBeOnTheScreen();
});

test("an allergen's translation lists the examples of its Korean line", async () => {
  await renderApp({ url: "/help/diet" });

  await pressControl("Fish", "checkbox");

  expect(screen.getByText(/anchovy broth, fish sauce and fish cake/)).toBeOnTheScreen();
});

test.each([
  ["guide-airport", "Taxi cards", "/taxi"],
  ["guide-bus", "Stop alarm", "/alarm"],
])("%s leads to %s", async (guideId, label, expectedPathname) => {
  const { getPathname } = await renderApp({ url: `/help/guides/${guideId}` });

  await pressControl(label);

  expect(getPathname()).toBe(expectedPathname);
});
