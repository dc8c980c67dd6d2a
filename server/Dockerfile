FROM golang:1.26.8 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /out/server ./cmd/server && mkdir /out/photos

# The base image supplies the CA certificates. Migrations, time zones and the gazetteer are embedded.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /out/server /server
COPY --from=build --chown=nonroot:nonroot /out/photos /photos
ENV PHOTO_DIRECTORY=/photos
VOLUME /photos
EXPOSE 8080
ENTRYPOINT ["/server"]
