FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
# Packing builds the web app.
RUN npm ci --no-audit --no-fund && mkdir /packed && npm pack --pack-destination /packed

FROM node:22-bookworm-slim
RUN --mount=from=build,source=/packed,target=/packed \
    npm install --global --no-audit --no-fund /packed/aptcal-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data METRICS_HOST=0.0.0.0
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --start-period=10m \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["aptcal", "serve"]
