# The server with PostgreSQL. Copy .env.example to .env, and set POSTGRES_PASSWORD there first.
services:
  aptcal:
    build: .
    env_file: .env
    # These win over .env, whose values for them are meant for a server outside a container.
    environment:
      HOST: 0.0.0.0
      PORT: 8080
      METRICS_HOST: 0.0.0.0
      DATA_DIR: /data
      DATABASE_URL: postgres://aptcal@postgres:5432/aptcal
      # Apart from the address, so that it may hold any character.
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    # Only for this machine, where a proxy with TLS belongs.
    ports: ['127.0.0.1:${PORT:-8080}:8080']
    volumes: ['files:/data']
    depends_on:
      postgres: { condition: service_healthy }
    init: true
    restart: unless-stopped

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: aptcal
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      # Over TCP, since the server that sets up a new database listens only on a socket.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, aptcal]
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  files:
  database:
