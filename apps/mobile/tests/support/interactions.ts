import { fireEventAsync, screen } from "@testing-library/react-native";

export async function pressControl(role, name) {
  // The last match is the one in the topmost sheet or dialog.
  const controls = await screen.findAllByRole(role, { name });
  await fireEventAsync.press(controls.at(-1));
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl("button", name);
}

export async function openTab(name) {
  await pressControl("tab", name);
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

function readText(node) {
  return typeof node === "string" ? node : node.children.map(readText).join("");
}

/** The visible texts that match `pattern`, from the top of the screen. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(readText);
}

export function listUniversityNames() {
  return listTexts(/Üniversitesi$/);
}

export async function enterAnswer(subjectName, correct, incorrect) {
  await enterText(`${subjectName}: Correct`, String(correct));
  await enterText(`${subjectName}: Incorrect`, String(incorrect));
}

/** From the calculator's first step, with the default score type and blank field tests. */
export async function finishCalculator(diplomaGrade) {
  await pressButtons("Next", "Next");
  await enterText("Diploma grade (50–100)", diplomaGrade);
  await pressButtons("Next", "Calculate");
}

/** From Home to the robot's third step, with a typed SAY rank. */
export async function openRobotFilters(rankText, strategyName) {
  await pressButtons("Robot");
  await enterText("SAY rank", rankText);
  await pressButtons("Next");
  await pressControl("radio", strategyName);
  await pressButtons("Next");
}

export async function openRobotSuggestions(rankText, strategyName) {
  await openRobotFilters(rankText, strategyName);
  await pressButtons("Next");
}

export async function searchDepartment(query) {
  await openTab("Explore");
  await enterText("Department, university or code", query);
}

export async function openProgramme({ code, name }) {
  await searchDepartment(code);
  await pressButtons(name);
}

export async function openList(name = "Test list") {
  await openTab("Lists");
  await pressButtons(name);
}
