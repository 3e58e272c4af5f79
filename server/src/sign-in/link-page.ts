/** Mail scanners open links, so this page only hands the token on to the app. */
export function linkPage(appLink: string, token: string): string {
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Sign in to Rowan</title>
<style>
  main { font: 17px/1.5 system-ui, sans-serif; max-width: 22em; margin: 22vh auto; padding: 0 24px; text-align: center }
  a { display: block; margin: 24px 0; padding: 14px; border-radius: 12px; background: #1f6b45; color: #fff; font-weight: 600; text-decoration: none }
</style>
<main>
  <h1>Sign in to Rowan</h1>
  <a href="${appLink}sign-in?token=${encodeURIComponent(token)}">Open the Rowan app</a>
  <p>Not on your phone? Type the six-digit code from the email into the app instead.</p>
</main>
</html>`;
}
