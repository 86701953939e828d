FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY api api
COPY cmd cmd
COPY internal internal
COPY migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -ldflags="-s -w" -o /siram ./cmd/siram

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /siram /siram
EXPOSE 8080
ENTRYPOINT ["/siram"]
CMD ["serve"]
