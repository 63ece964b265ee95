import { z } from "zod";
import { output } from "../../http/index.js";

export function timeRoutes({ clock }) {
  const tellTime = {
    method: "GET",
    access: "public",
    response: z.object({ now: output.time }),
    handler: () => ({ now: clock.now() }),
  };

  return [
    { ...tellTime, path: "/time", summary: "Show the exchange's time" },
    {
      ...tellTime,
      path: "/health",
      summary: "Check that the server can be reached",
    },
  ];
}
