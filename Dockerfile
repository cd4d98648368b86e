FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack

FROM node:20-bookworm-slim
WORKDIR /app
COPY --from=build /source/intercity-ridesharing-*.tgz package.tgz
RUN npm install ./package.tgz && npm cache clean --force && install -d -o node /data
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data PATH=/app/node_modules/.bin:$PATH
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:3000/health/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"
CMD ["intercity-ridesharing"]
