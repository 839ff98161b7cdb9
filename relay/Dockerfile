# From the repository's root: docker build --file relay/Dockerfile --tag nightjar-relay .
FROM node:22-slim AS build
WORKDIR /source
COPY package.json package-lock.json ./
COPY dev/package.json dev/
COPY relay/package.json relay/
RUN npm ci --workspace relay --ignore-scripts
COPY protocol protocol
COPY relay relay
RUN npm run build --workspace relay

FROM node:22-slim
WORKDIR /app
COPY --from=build /source/relay/dist ./
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787
USER node
EXPOSE 8787
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "relay.mjs"]
