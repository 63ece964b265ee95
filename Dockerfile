FROM node:22-slim AS console
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY rules/package.json rules/
COPY console/package.json console/
RUN npm ci --workspace console --omit=dev --ignore-scripts

COPY assets assets
COPY console console
COPY rules rules
COPY src src
RUN node console/build.js

FROM node:22-slim
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY rules/package.json rules/
COPY server/package.json server/
RUN npm ci --workspace server --omit=dev --ignore-scripts && npm cache clean --force

COPY rules rules
COPY server server
COPY --from=console /app/server/console-dist server/console-dist
RUN ln -s /app/server/cli.js /usr/local/bin/tare

ENV NODE_ENV=production HOST=0.0.0.0 METRICS_HOST=0.0.0.0 METRICS_PORT=9464
USER node
EXPOSE 8080

HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.METRICS_PORT}/ready`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["tare", "serve"]
