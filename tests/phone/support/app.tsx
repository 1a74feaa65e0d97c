import { act, cleanupAsync, fireEvent, render, screen } from "@testing-library/react-native";
import { Root } from "@/app/root";
// Compiled here, and not while a test waits for a screen.
import "@/app/workspace";
import { useSession } from "@/lib/session/session-state";
import { credentials } from "./agency";

/** Starts the app as the phone would: with nothing but what it has stored. */
export async function launch() {
  await cleanupAsync();
  useSession.setState({ phase: "starting" }, true);
  render(<Root />);
  await act(async () => undefined);
}

export async function tap(name, role = "button") {
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  await act(async () => fireEvent.press(control));
}

export async function fillIn(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export const openTab = (name) => tap(new RegExp(`^${name}`), /tab|button/);

export async function signInAs(username) {
  const { companyCode, password } = credentials(username);
  await fillIn({ "Company code": companyCode, "Username or e-mail": username, Password: password });
  await tap("Sign in");
}

export async function launchAs(username) {
  await launch();
  await signInAs(username);
}
