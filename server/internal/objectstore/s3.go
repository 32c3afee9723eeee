// Package objectstore reads and writes the objects of one S3 bucket.
package objectstore

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/samber/lo"

	"sila/server/internal/config"
)

// requestTimeout includes the SDK's retries and is below the app's timeout of 15 s.
const requestTimeout = 10 * time.Second

// Client accesses the configured bucket.
type Client struct {
	s3     *s3.Client
	bucket string
}

// NewClient returns a client for AWS or an S3-compatible server.
func NewClient(settings config.ObjectStore) *Client {
	return &Client{bucket: settings.Bucket, s3: s3.New(s3.Options{
		Region:       settings.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		BaseEndpoint: lo.EmptyableToPtr(settings.Endpoint),
		// S3-compatible servers often lack bucket host names and trailing checksums.
		UsePathStyle:               settings.Endpoint != "",
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})}
}

// PutObject creates or replaces the object with key.
func (c *Client) PutObject(ctx context.Context, key, contentType string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	_, err := c.s3.PutObject(ctx, &s3.PutObjectInput{Bucket: &c.bucket, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content)})
	if err != nil {
		return fmt.Errorf("put object %q: %w", key, err)
	}
	return nil
}

// GetObject returns the content of the object with key.
func (c *Client) GetObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	object, err := c.s3.GetObject(ctx, &s3.GetObjectInput{Bucket: &c.bucket, Key: &key})
	if err != nil {
		return nil, fmt.Errorf("get object %q: %w", key, err)
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	if err != nil {
		return nil, fmt.Errorf("read object %q: %w", key, err)
	}
	return content, nil
}
