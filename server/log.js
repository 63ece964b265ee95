import { pino } from "pino";

// Libraries hang row values, request bodies and SMTP commands on their errors, so only these fields are kept.
function describeError(error) {
  const { type, message, code, stack } = pino.stdSerializers.err(error);
  return { type, message, code, stack };
}

export const createLog = (config, destination) =>
  pino(
    {
      level: config.LOG_LEVEL,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
    },
    destination,
  );
