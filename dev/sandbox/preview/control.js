/** A GET, or with a body a POST, to a control route. */
export async function callControl(path, body) {
  const response = await fetch(
    path,
    body && { method: "POST", body: JSON.stringify(body) },
  ).catch(() => {
    throw new Error("The sandbox is not running.");
  });

  const answer = await response.json();
  if (!response.ok) throw new Error(answer.reason);
  return answer;
}
