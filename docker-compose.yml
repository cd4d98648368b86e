# Put the settings that docs/deployment.md lists in a file named .env beside this one.
services:
  postgres:
    image: postgres:16-alpine
    restart: unless-stopped
    environment:
      POSTGRES_DB: intercity
      POSTGRES_USER: intercity
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'intercity']
      interval: 5s
      retries: 12

  redis:
    image: redis:7-alpine
    restart: unless-stopped

  server:
    build: .
    restart: unless-stopped
    init: true
    depends_on:
      postgres:
        condition: service_healthy
      redis:
        condition: service_started
    env_file: .env
    environment:
      DATABASE_URL: postgres://intercity:${POSTGRES_PASSWORD}@postgres/intercity
      REDIS_URL: redis://redis
      # The port is published on loopback only, so every caller is the machine's own TLS proxy.
      TRUSTED_PROXIES: uniquelocal
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - uploads:/data

volumes:
  database:
  uploads:
